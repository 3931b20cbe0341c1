export { NewVehicleScreen as default } from '../../components/vehicles/vehicle-form';
