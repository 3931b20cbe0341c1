export { ExtrasScreen as default } from '../../../components/extras/extras-screen';
