// Downloaded only by browsers that lack ES2023: see server/site/startApp.ts.
import 'core-js/modules/es.aggregate-error';
import 'core-js/modules/es.array.at';
import 'core-js/modules/es.array.find-last';
import 'core-js/modules/es.array.find-last-index';
import 'core-js/modules/es.array.to-reversed';
import 'core-js/modules/es.array.to-sorted';
import 'core-js/modules/es.array.to-spliced';
import 'core-js/modules/es.array.with';
import 'core-js/modules/es.object.has-own';
import 'core-js/modules/es.promise.any';
import 'core-js/modules/es.string.at-alternative';
import 'core-js/modules/es.string.replace-all';
import 'core-js/modules/es.typed-array.at';
import './aspectRatio';
import './flexGap';
