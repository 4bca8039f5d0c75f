// Hermes has neither, and the second needs the first. It is forced, since its own check matches against every
// locale that it knows, which takes a third of a second without a JIT.
import '@formatjs/intl-locale/polyfill';
import '@formatjs/intl-pluralrules/polyfill-force';
import '@formatjs/intl-pluralrules/locale-data/en';
import '@formatjs/intl-pluralrules/locale-data/es';
import '@formatjs/intl-pluralrules/locale-data/de';
import '@formatjs/intl-pluralrules/locale-data/fr';
import '@formatjs/intl-pluralrules/locale-data/pt';
import '@formatjs/intl-pluralrules/locale-data/pt-PT';
import '@formatjs/intl-pluralrules/locale-data/ja';
