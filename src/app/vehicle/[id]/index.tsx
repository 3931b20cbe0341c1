export { VehicleScreen as default } from '../../../components/vehicles/vehicle-screen';
