export { CHICAGO_CENTER, MILAN_CENTER } from '../../dev/preview/deviceState';
