// `npm install --global <git URL>` builds in a temporary clone, links that clone in place of the package's folder,
// unpacks through the link and then deletes the clone, which leaves nothing. This puts the folder back in time.
// The link also displaces the dependencies, which is why package.json bundles them.
import { existsSync, mkdirSync, realpathSync, unlinkSync } from 'node:fs';
import { basename, join } from 'node:path';

const prefix = process.env.npm_config_global_prefix ?? '';
const name = process.env.npm_package_name ?? '';
const nested = process.env._PACOTE_NO_PREPARE_;
const folder = join(prefix, process.platform === 'win32' ? '' : 'lib', 'node_modules', name);
const here = realpathSync('.');

// npm runs this twice, and still needs the link after the first, nested, run.
if (
  !nested &&
  basename(here).startsWith('git-clone') &&
  existsSync(folder) &&
  realpathSync(folder) === here
) {
  unlinkSync(folder);
  mkdirSync(folder);
}
