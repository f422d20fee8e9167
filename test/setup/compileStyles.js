const { execFileSync } = require('node:child_process');
const { mkdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { cssToReactNativeRuntime } = require('react-native-css-interop/css-to-rn');

/** Compiles the class names to phone styles once per run, as Metro does for a bundle. */
module.exports = async function compileStyles({ rootDir }) {
  const outputDirectory = path.join(rootDir, 'node_modules/.cache/sparkslip');
  mkdirSync(outputDirectory, { recursive: true });
  for (const platform of ['ios', 'android']) {
    const css = execFileSync(
      process.execPath,
      [require.resolve('tailwindcss/lib/cli.js'), '--input', 'app/global.css'],
      {
        cwd: rootDir,
        env: { ...process.env, NATIVEWIND_OS: platform },
        stdio: 'pipe',
      },
    );
    const styles = cssToReactNativeRuntime(css, {
      inlineRem: 16,
      ignorePropertyWarningRegex: ['^--tw-'],
    });
    writeFileSync(path.join(outputDirectory, `styles.${platform}.json`), JSON.stringify(styles));
  }
};
