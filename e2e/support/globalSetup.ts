import { buildServer } from '../../dev/backend/serverProcess';
import { startPreviewServer } from '../../dev/previewServer';

/** Builds the server, and the preview unless `PREVIEW_URL` names a running one. Returns the teardown. */
export default async function setUpRun(): Promise<(() => void) | undefined> {
  await buildServer();
  if (process.env.PREVIEW_URL) {
    return undefined;
  }
  const preview = await startPreviewServer();
  // Workers inherit this variable, and read it when they load the configuration.
  process.env.PREVIEW_URL = preview.url;
  return preview.close;
}
