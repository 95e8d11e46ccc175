// Expo transpiles only this file; the hook lets it import another TypeScript file.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import productionConfig from '../app.config';

// This project is only served, never compiled, so it omits the native build settings.
const { name, slug, scheme, userInterfaceStyle, experiments, extra } = productionConfig;

const config: ExpoConfig = { name, slug, scheme, userInterfaceStyle, experiments, extra };

export default config;
