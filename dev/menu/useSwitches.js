import AsyncStorage from '@react-native-async-storage/async-storage'
import { useEffect, useState } from 'react'
import { SWITCHES } from './Switches'

const CHOICES_KEY = 'SHADEHOUR_DEV::CHOICES'

/** `{choices, choose(name, choice)}`. Choices outlast a reload, and are null until applied again. */
export function useSwitches(services) {
  const [choices, setChoices] = useState(null)

  useEffect(() => {
    AsyncStorage.getItem(CHOICES_KEY).then((text) => {
      const stored = JSON.parse(text) ?? {}
      Object.entries(stored).forEach(([name, choice]) => SWITCHES[name].apply(services, choice))
      setChoices(stored)
    })
  }, [services])

  function choose(name, choice) {
    const chosen = { ...choices, [name]: choice }
    SWITCHES[name].apply(services, choice)
    setChoices(chosen)
    AsyncStorage.setItem(CHOICES_KEY, JSON.stringify(chosen))
  }

  return { choices, choose }
}
