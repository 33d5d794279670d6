import '../global.css'
import { registerRootComponent } from 'expo'
import DatePicker from '../services/DatePicker'
import { device } from '../services/device'
import { filePicker } from '../services/filePicker'
import { files } from '../services/files'
import GoogleMapView, { hasGoogleMapsKey } from '../services/GoogleMapView'
import DevApp from './DevApp'
import { createDevServices } from './DevServices'
import FakeMapView from './MapView.fake'

const services = createDevServices({
  MapView: hasGoogleMapsKey() ? GoogleMapView : FakeMapView,
  DatePicker,
  device,
  filePicker,
  files,
})

registerRootComponent(() => <DevApp services={services} />)
