import uniq from 'lodash/uniq';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { getDefaultBase, listLodgings } from '../../domain/lodging';
import type { Resort } from '../../domain/resort';
import type { Base, Surroundings } from '../../domain/surroundings';
import { useLocalization } from '../../i18n/localization';
import { joinFacts } from '../../i18n/resortText';
import { commonStyles } from '../../ui/commonStyles';
import { useGutterWidth } from '../../ui/layout';
import { PillTabs } from '../../ui/PillTabs';
import { space } from '../../ui/theme';
import { LodgingList } from './LodgingList';
import { LodgingMap } from './LodgingMap';

/** More pins than this hide each other in a dense village. */
const INITIAL_LODGING_COUNT = 10;

type LodgingBrowserProps = { resort: Resort; surroundings: Surroundings };

export function LodgingBrowser({ resort, surroundings }: LodgingBrowserProps): ReactElement {
  const { bases, lifts } = surroundings;
  const { t } = useLocalization();
  const { width, height } = useWindowDimensions();
  const gutterWidth = useGutterWidth('map');
  const [base, setBase] = useState(() => getDefaultBase(surroundings));
  const [selectedNumber, setSelectedNumber] = useState<number | null>(null);
  const [shownCount, setShownCount] = useState(INITIAL_LODGING_COUNT);
  const lodgings = listLodgings(base).slice(0, shownCount);
  const hasAnyLodging = bases.some((other) => other.lodgings.length > 0);

  function getBaseName(namedBase: Base): string {
    const name = joinFacts(uniq([namedBase.villageName, namedBase.liftName]));
    return name || t('lodging.unnamedLift', { number: bases.indexOf(namedBase) + 1 });
  }

  function changeBase(newBase: Base): void {
    setBase(newBase);
    setSelectedNumber(null);
    setShownCount(INITIAL_LODGING_COUNT);
  }

  return (
    <View style={[styles.container, { paddingHorizontal: gutterWidth }]}>
      {bases.length > 1 && (
        <PillTabs
          choices={bases.map((value) => ({ value, label: getBaseName(value) }))}
          value={base}
          onChange={changeBase}
        />
      )}
      <View style={[commonStyles.fill, width > height && styles.sideBySide]}>
        <View style={styles.map}>
          <LodgingMap
            resort={resort}
            base={base}
            baseName={getBaseName(base)}
            lifts={lifts}
            lodgings={lodgings}
            selectedNumber={selectedNumber}
            onSelect={setSelectedNumber}
          />
        </View>
        <View style={styles.list}>
          <LodgingList
            key={bases.indexOf(base)}
            resort={resort}
            base={base}
            lodgings={lodgings}
            selectedNumber={selectedNumber}
            onShowAll={() => setShownCount(base.lodgings.length)}
            emptyMessage={t(hasAnyLodging ? 'lodging.emptyBase' : 'lodging.empty')}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: space.xs },
  sideBySide: { flexDirection: 'row' },
  map: { flex: 4 },
  list: { flex: 5 },
});
