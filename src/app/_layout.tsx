export { Navigator as default } from '../components/shell/navigator';
