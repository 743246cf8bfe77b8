import { execFileSync } from 'node:child_process';
import { chromium, type Browser } from 'playwright-core';

const BASE_ARGUMENTS = [
  '--disable-gpu',
  '--disable-background-networking',
  '--disable-component-update',
];

/** Launches the browser at `CHROMIUM_PATH`, or else the `chromium` on `PATH`. */
export function launchChromium(extraArguments: string[] = []): Promise<Browser> {
  const executablePath =
    process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium']).toString().trim();
  return chromium.launch({ executablePath, args: [...BASE_ARGUMENTS, ...extraArguments] });
}
