import { readDevSettings, urlAt } from './stack/devSettings';
import { signIn } from './stack/signIn';
import { exitOnProblem, StartupProblem } from './stack/startupProblem';

const run = async (): Promise<void> => {
  const name = process.argv.slice(2).join(' ').trim();
  if (!name) throw new StartupProblem('Name a test login, as in: npm run -s dev:token -- returning');

  const { apiPort, webPort } = readDevSettings();
  const [apiUrl, devUrl] = [urlAt(apiPort), urlAt(webPort)];
  const { token } = await signIn({ apiUrl, devUrl }, 'kakao', name).catch((error: Error) => {
    throw new StartupProblem(
      `No dev server signed "${name}" in at ${devUrl} and ${apiUrl} (${error.message}). Start npm run dev, with the same PORT and WEB_PORT.`,
    );
  });
  console.log(token);
};

await run().catch(exitOnProblem);
