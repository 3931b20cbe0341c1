export { VehiclesScreen as default } from '../components/vehicles/vehicles-screen';
