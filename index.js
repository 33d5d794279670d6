import './global.css'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { registerRootComponent } from 'expo'
import App from './App'
import MissingKeyScreen from './screens/MissingKeyScreen'
import { createAreaLibrary } from './services/AreaLibrary'
import { billing } from './services/Billing'
import { createCasterSource } from './services/CasterSource'
import { clock } from './services/clock'
import DatePicker from './services/DatePicker'
import { device } from './services/device'
import { filePicker } from './services/filePicker'
import { files } from './services/files'
import { createGeocoder } from './services/Geocoder'
import GoogleMapView, { hasGoogleMapsKey } from './services/GoogleMapView'
import { location } from './services/location'
import { network } from './services/network'

const areas = createAreaLibrary({ files })

const services = {
  MapView: GoogleMapView,
  DatePicker,
  areas,
  billing,
  casterSource: createCasterSource(areas),
  clock,
  device,
  filePicker,
  geocoder: createGeocoder(areas),
  location,
  network,
  storage: AsyncStorage,
}

function Shadehour() {
  return hasGoogleMapsKey() ? <App services={services} /> : <MissingKeyScreen />
}

registerRootComponent(Shadehour)
