import { ensureWebBuild } from '../../../dev/launcher/webBuild';

export const NO_DATABASE = 'The cloud tests need PostgreSQL: set DATABASE_URL to run them.';

export default async function setup() {
  if (!process.env.DATABASE_URL) {
    if (process.env.CI) throw new Error(NO_DATABASE);
    console.log(`Skipping some tests. ${NO_DATABASE}`);
  }
  process.env.WEB_BUILD ??= await ensureWebBuild({ onMiss: () => console.log('Building the app for the browser…') });
}
