import AsyncStorage from '@react-native-async-storage/async-storage'
import { useState } from 'react'
import { LogBox, StyleSheet, View } from 'react-native'
import App from '../App'
import Icon from '../components/controls/Icon'
import Tappable from '../components/controls/Tappable'
import { colors } from '../components/theme'
import LIBRARY_NOTICES from './libraryNotices.json'
import DevMenu from './menu/DevMenu'
import { useSwitches } from './menu/useSwitches'

LogBox.ignoreLogs(LIBRARY_NOTICES.map((notice) => notice.text))

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // As narrow as the app's margin, so that it covers no control on any screen.
  tab: {
    position: 'absolute',
    left: 0,
    top: '32%',
    width: 12,
    height: 64,
    justifyContent: 'center',
    borderTopRightRadius: 8,
    borderBottomRightRadius: 8,
    backgroundColor: colors.filled,
  },
})

/** The app, with a tab on its left edge that opens the dev menu. */
export default function DevApp({ services }) {
  const { choices, choose } = useSwitches(services)
  const [launchCount, setLaunchCount] = useState(0)
  const [isRunning, setIsRunning] = useState(true)
  const [isMenuOpen, setIsMenuOpen] = useState(false)

  function relaunch() {
    setLaunchCount(launchCount + 1)
    setIsRunning(true)
    setIsMenuOpen(false)
  }

  async function reinstall() {
    setIsRunning(false)
    const keys = await AsyncStorage.getAllKeys()
    await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith('SHADEHOUR::')))
    relaunch()
  }

  if (!choices) return null
  return (
    <View style={styles.fill}>
      <View collapsable={false} style={styles.fill} aria-hidden={isMenuOpen}>
        {isRunning && <App key={launchCount} services={services} />}
      </View>
      {isMenuOpen ? (
        <DevMenu
          services={services}
          choices={choices}
          onChoose={choose}
          onRelaunch={relaunch}
          onReinstall={reinstall}
          onClose={() => setIsMenuOpen(false)}
        />
      ) : (
        <Tappable
          aria-label='Dev menu'
          hitSlop={12}
          style={styles.tab}
          onPress={() => setIsMenuOpen(true)}
        >
          <Icon name='chevron-forward' sizePt={11} />
        </Tappable>
      )}
    </View>
  )
}
