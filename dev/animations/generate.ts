import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { buildApprovalSparkles, buildScreenConfetti, buildTileConfetti } from './celebrations';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../mobile/assets/animations');

const ANIMATIONS_BY_FILE_NAME = {
  'tile-confetti.json': buildTileConfetti(),
  'approval-sparkles.json': buildApprovalSparkles(),
  'screen-confetti.json': buildScreenConfetti(),
};

for (const [fileName, animation] of Object.entries(ANIMATIONS_BY_FILE_NAME)) {
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), `${JSON.stringify(animation)}\n`);
}
