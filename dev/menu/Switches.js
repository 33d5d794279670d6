import { DAY_MS } from '../../utils/time/Minutes'
import { BERLIN } from '../location.fake'

const CLOCKS = {
  device: () => Date.now(),
  summer: () => Date.parse('2027-06-21T17:30:00+02:00'),
  winter: () => Date.parse('2027-12-21T12:00:00+01:00'),
  midnight: () => Date.parse('2027-06-21T23:59:30+02:00'),
  nextWeek: () => Date.now() + 8 * DAY_MS,
}

/** What the dev menu can set. The first option of each is its default. */
export const SWITCHES = {
  location: {
    title: 'Location',
    options: { berlin: 'Berlin', device: 'The device’s', denied: 'Denied', unavailable: 'No fix' },
    apply: ({ location }, choice) => location.set(choice === 'berlin' ? BERLIN : choice),
  },
  clock: {
    title: 'Clock (Berlin time)',
    options: {
      device: 'The device’s',
      summer: '21 June, 17:30',
      winter: '21 December, 12:00',
      midnight: 'Almost midnight',
      nextWeek: 'In 8 days',
    },
    apply: ({ clock }, choice) => clock.set(CLOCKS[choice]()),
  },
  network: {
    title: 'Network',
    options: { online: 'Online', offline: 'Airplane mode' },
    apply: ({ network }, choice) => network.setOnline(choice === 'online'),
  },
  geocoder: {
    title: 'Geocoder',
    options: {
      bundled: 'Bundled',
      answer: 'Fixed records',
      timeOut: 'Times out',
      refuse: 'Refuses',
    },
    apply: ({ geocoder }, choice) => geocoder.setBehaviour(choice),
  },
  casters: {
    title: 'Buildings (from the next relaunch)',
    options: { bundled: 'Bundled', answer: 'Test area', refuse: 'Refuses' },
    apply: ({ casterSource }, choice) => casterSource.setBehaviour(choice),
  },
  storage: {
    title: 'Storage',
    options: { work: 'Works', failWrites: 'Writes fail', failReads: 'Reads fail' },
    apply: ({ storage }, choice) => storage.setBehaviour(choice),
  },
}
