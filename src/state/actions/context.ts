import type { Ports } from '../../ports';
import type { AppStore } from '../appState';
import type { CacheStore } from '../storage/cacheStore';
import type { UserStore } from '../storage/userStore';

export type ActionContext = {
  ports: Ports;
  appStore: AppStore;
  userStore: UserStore;
  cacheStore: CacheStore;
};
