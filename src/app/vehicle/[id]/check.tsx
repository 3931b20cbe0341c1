export { PickerScreen as default } from '../../../components/draft/picker-screen';
