import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';

const GUIDE_URL = new URL('../../docs/deployment.md', import.meta.url);

/** Returns the code blocks between `heading` and the next heading of the deployment guide, so that checks run what it says. */
export function readGuideBlocks(heading) {
  const section = readFileSync(GUIDE_URL, 'utf8')
    .split(/^##+ /m)
    .find(text => text.startsWith(`${heading}\n`));
  assert.ok(section, `${GUIDE_URL} has no heading "${heading}"`);
  return [...section.matchAll(/^```\w+\n(.*?)^```/gms)].map(([, code]) => code);
}
