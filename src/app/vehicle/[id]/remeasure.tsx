export { RemeasureScreen as default } from '../../../components/measure/measure-screen';
