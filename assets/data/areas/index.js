// Written by `npm run data:area`. The bundler needs each path spelled out, and a file
// behind a function is only built when it is first called.
export default [
  {
    'area.json': () => require('./berlin/area.json'),
    'names-0.json': () => require('./berlin/names-0.json'),
    'tile-0.json': () => require('./berlin/tile-0.json'),
    'tile-1.json': () => require('./berlin/tile-1.json'),
    'tile-2.json': () => require('./berlin/tile-2.json'),
    'tile-3.json': () => require('./berlin/tile-3.json'),
    'tile-4.json': () => require('./berlin/tile-4.json'),
    'tile-5.json': () => require('./berlin/tile-5.json'),
    'tile-6.json': () => require('./berlin/tile-6.json'),
    'tile-7.json': () => require('./berlin/tile-7.json'),
  },
  {
    'area.json': () => require('./eugene/area.json'),
    'tile-0.json': () => require('./eugene/tile-0.json'),
  },
  {
    'area.json': () => require('./helsinki/area.json'),
    'names-0.json': () => require('./helsinki/names-0.json'),
    'tile-0.json': () => require('./helsinki/tile-0.json'),
    'tile-1.json': () => require('./helsinki/tile-1.json'),
    'tile-2.json': () => require('./helsinki/tile-2.json'),
    'tile-3.json': () => require('./helsinki/tile-3.json'),
  },
  {
    'area.json': () => require('./monaco/area.json'),
    'names-0.json': () => require('./monaco/names-0.json'),
    'tile-0.json': () => require('./monaco/tile-0.json'),
    'tile-1.json': () => require('./monaco/tile-1.json'),
    'tile-2.json': () => require('./monaco/tile-2.json'),
    'tile-3.json': () => require('./monaco/tile-3.json'),
    'tile-4.json': () => require('./monaco/tile-4.json'),
    'tile-5.json': () => require('./monaco/tile-5.json'),
    'tile-6.json': () => require('./monaco/tile-6.json'),
  },
]
