import { version } from '../package.json'
import { device } from '../services/device'
import { browserFilePicker, browserFiles } from './browserFiles'
import FakeDatePicker from './DatePicker.fake'
import DevApp from './DevApp'
import { createDevServices } from './DevServices'
import FakeMapView from './MapView.fake'

const services = createDevServices({
  MapView: FakeMapView,
  DatePicker: FakeDatePicker,
  device: { ...device, version },
  filePicker: browserFilePicker,
  files: browserFiles,
})

/** The app with stand-ins for all that a browser can't do. */
export default function BrowserApp() {
  return <DevApp services={services} />
}
