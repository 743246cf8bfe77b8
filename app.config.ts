import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Passes app.json through, and stops a production build that has no API address. */
export default function validateConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl?.startsWith('https://')) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be the API's https:// address, but it is ${apiUrl || 'not set'}. ` +
        'For development, run `npm run dev`.',
    );
  }
  return config;
}
