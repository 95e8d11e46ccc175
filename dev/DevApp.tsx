import { useEffect, useState, type ReactElement } from 'react';
import { App } from '../src/App';
import { bundledCatalog } from '../src/catalog/bundledCatalog';
import type { Ports } from '../src/ports';
import { createDevPorts } from './devPorts';

export function DevApp({
  platformPorts,
}: {
  platformPorts: Omit<Ports, 'catalog'>;
}): ReactElement | null {
  const [ports, setPorts] = useState<Ports | null>(null);
  useEffect(() => {
    void createDevPorts({ ...platformPorts, catalog: bundledCatalog }).then(setPorts);
  }, [platformPorts]);
  return ports && <App ports={ports} />;
}
