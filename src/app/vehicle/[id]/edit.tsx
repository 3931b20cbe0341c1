export { EditVehicleScreen as default } from '../../../components/vehicles/vehicle-form';
