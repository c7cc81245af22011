// Runs the steps of a native build that need no platform SDK. It reads the bundles that `npm run build` wrote.
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { dependencies } from '../package.json';
import { APP_DIRECTORY, exitOnErrors, getBundlePath, type Platform, PLATFORMS } from './project';

type AutolinkingConfig = {
  project: Record<Platform, object | null>;
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
};

const NODE_MODULES_DIRECTORY = path.join(APP_DIRECTORY, '../../node_modules');
const HERMES_HOST_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMES_COMPILER = path.join(NODE_MODULES_DIRECTORY, 'hermes-compiler/hermesc', HERMES_HOST_DIRECTORY, 'hermesc');

const hasNativeCode = (packageName: string): boolean => {
  const directory = path.join(NODE_MODULES_DIRECTORY, packageName);
  return (
    existsSync(path.join(directory, 'android')) || readdirSync(directory).some((file) => file.endsWith('.podspec'))
  );
};

const checkAutolinking = (): void => {
  const output = execFileSync(process.execPath, [require.resolve('react-native/cli.js'), 'config'], {
    cwd: APP_DIRECTORY,
    encoding: 'utf8',
  });
  const config = JSON.parse(output) as AutolinkingConfig;
  const libraries = Object.keys(dependencies).filter((name) => name !== 'react-native' && hasNativeCode(name));

  exitOnErrors(
    'Autolinking does not find these native projects',
    PLATFORMS.filter((platform) => !config.project[platform]),
  );
  for (const platform of PLATFORMS) {
    const unlinkedLibraries = libraries.filter((name) => !config.dependencies[name]?.platforms[platform]);
    exitOnErrors(`Autolinking does not find these libraries on ${platform}`, unlinkedLibraries);
  }
  console.log(`Autolinking finds all ${libraries.length} native libraries on both platforms.`);
};

const compileBytecode = (platform: Platform): void => {
  const bundlePath = getBundlePath(platform);
  execFileSync(HERMES_COMPILER, ['-O', '-w', '-emit-binary', '-out', `${bundlePath}.hbc`, bundlePath], {
    stdio: 'inherit',
  });
  console.log(`Hermes compiles the ${platform} bundle.`);
};

checkAutolinking();
PLATFORMS.forEach(compileBytecode);
