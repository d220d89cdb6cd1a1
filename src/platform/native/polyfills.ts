// An entry file imports this module before any other. Each polyfill depends on those above it.
import 'react-native-get-random-values';

// Hermes has `Intl.getCanonicalLocales`, but no `Intl.Locale` or `Intl.PluralRules`.
import '@formatjs/intl-locale/polyfill-force.js';
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/es.js';
import '@formatjs/intl-pluralrules/locale-data/pt.js';

// On iOS, Hermes implements only part of `Intl.NumberFormat`. The locale `pt` is Brazilian Portuguese.
import '@formatjs/intl-numberformat/polyfill-force.js';
import '@formatjs/intl-numberformat/locale-data/en.js';
import '@formatjs/intl-numberformat/locale-data/en-GB.js';
import '@formatjs/intl-numberformat/locale-data/es.js';
import '@formatjs/intl-numberformat/locale-data/es-419.js';
import '@formatjs/intl-numberformat/locale-data/es-MX.js';
import '@formatjs/intl-numberformat/locale-data/pt.js';

// On iOS, Hermes rejects some IANA time zone names, such as `Asia/Kolkata`.
import '@formatjs/intl-datetimeformat/polyfill-force.js';
import '@formatjs/intl-datetimeformat/locale-data/en.js';
import '@formatjs/intl-datetimeformat/locale-data/en-GB.js';
import '@formatjs/intl-datetimeformat/locale-data/es.js';
import '@formatjs/intl-datetimeformat/locale-data/es-419.js';
import '@formatjs/intl-datetimeformat/locale-data/es-MX.js';
import '@formatjs/intl-datetimeformat/locale-data/pt.js';
import '@formatjs/intl-datetimeformat/add-all-tz.js';
