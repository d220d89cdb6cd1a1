// An entry file imports this module before any other. Each polyfill depends on those above it.
import 'react-native-get-random-values';

// Hermes has `Intl.getCanonicalLocales`, but no `Intl.Locale` or `Intl.PluralRules`.
import '@formatjs/intl-locale/polyfill-force.js';
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/es.js';
import '@formatjs/intl-pluralrules/locale-data/pt.js';

// On iOS, Hermes rejects some IANA time zone names, such as `Asia/Kolkata`. This polyfill supplies only UTC offsets, to
// @date-fns/tz, so it needs one locale. date-fns formats dates, and Hermes' own `Intl.NumberFormat` formats numbers.
import '@formatjs/intl-datetimeformat/polyfill-force.js';
import '@formatjs/intl-datetimeformat/locale-data/en.js';
import '@formatjs/intl-datetimeformat/add-all-tz.js';
