import { parseArgs } from 'node:util';

import { execa } from 'execa';

import { runWithPreviewServer } from './previewServer';

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { variants: { type: 'string' }, workers: { type: 'string', default: '50%' } },
});

async function captureScreenshots(previewUrl: string): Promise<void> {
  const projects = values.variants?.split(',') ?? ['*'];
  const { exitCode } = await execa(
    'playwright',
    [
      'test',
      `--workers=${values.workers}`,
      ...projects.map((variant) => `--project=screenshots-${variant}`),
      ...(positionals.length > 0 ? [`--grep=${positionals.join('|')}`] : []),
    ],
    { env: { PREVIEW_URL: previewUrl }, preferLocal: true, reject: false, stdio: 'inherit' },
  );
  process.exitCode = exitCode ?? 1;
}

await runWithPreviewServer({}, captureScreenshots);
