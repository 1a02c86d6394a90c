import { execSync } from 'node:child_process';
import type { LaunchOptions } from '@playwright/test';

/** The machine's own Chromium: the one that `CHROMIUM` names, or else the one on the PATH. */
export function chromiumOptions(): LaunchOptions {
  const onPath = 'command -v chromium || command -v chromium-browser';
  return {
    executablePath: process.env.CHROMIUM ?? execSync(onPath, { encoding: 'utf8' }).trim(),
    args: ['--disable-quic', '--host-resolver-rules=MAP * ~NOTFOUND , EXCLUDE 127.0.0.1'],
  };
}
