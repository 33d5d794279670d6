// Styles and lays out the rendered app as a phone does: with NativeWind's compiler and with Yoga.

import { screen } from '@testing-library/react-native'
import { execFileSync } from 'node:child_process'
import { Platform, StyleSheet } from 'react-native'
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test'

const yoga = require('yoga-layout/load')

// A text's size is a guess from its length, in multiples of its font size.
const LETTER_WIDTH = 0.52
const LINE_HEIGHT = 1.35

const capitalise = (word) => word[0].toUpperCase() + word.slice(1)
const enumValue = (values, name) => values[name.split('-').map(capitalise).join('')]

const PLAIN_STYLES = [
  ...['flex', 'flexGrow', 'flexShrink', 'flexBasis'],
  ...['width', 'minWidth', 'maxWidth', 'height', 'minHeight', 'maxHeight'],
]
const NAMED_STYLES = {
  alignItems: ['setAlignItems', yoga.Align],
  alignSelf: ['setAlignSelf', yoga.Align],
  flexDirection: ['setFlexDirection', yoga.FlexDirection],
  flexWrap: ['setFlexWrap', yoga.Wrap],
  justifyContent: ['setJustifyContent', yoga.Justify],
  overflow: ['setOverflow', yoga.Overflow],
  position: ['setPositionType', yoga.PositionType],
}
const GAPS = { gap: yoga.Gutter.All, rowGap: yoga.Gutter.Row, columnGap: yoga.Gutter.Column }
const EDGE_NAMES = ['', 'Horizontal', 'Vertical', 'Left', 'Top', 'Right', 'Bottom']

let css = null

/** Classes are inert in Jest until a test calls this, before it renders. */
export function applyClasses() {
  css ??= execFileSync('npx', ['tailwindcss', '--input', 'global.css', '--no-autoprefixer'], {
    env: { ...process.env, NATIVEWIND_OS: Platform.OS },
    encoding: 'utf8',
    stdio: 'pipe',
  })
  setupAllComponents()
  registerCSS(css, { inlineRem: 16 })
}

function setStyle(node, style) {
  const set = (name, apply) => style[name] !== undefined && apply(style[name])
  for (const name of PLAIN_STYLES) set(name, (value) => node[`set${capitalise(name)}`](value))
  for (const [name, [setter, values]] of Object.entries(NAMED_STYLES)) {
    set(name, (value) => node[setter](enumValue(values, value)))
  }
  for (const [name, gutter] of Object.entries(GAPS)) set(name, (gap) => node.setGap(gutter, gap))
  for (const edgeName of EDGE_NAMES) {
    const edge = yoga.Edge[edgeName || 'All']
    set(`margin${edgeName}`, (value) => node.setMargin(edge, value))
    set(`padding${edgeName}`, (value) => node.setPadding(edge, value))
    set(`border${edgeName}Width`, (value) => node.setBorder(edge, value))
    set(edgeName.toLowerCase() || 'inset', (value) => node.setPosition(edge, value))
  }
}

/** How far down Reanimated has moved a view. */
function slideOf({ props }) {
  const transform = props.jestAnimatedStyle?.value.transform ?? []
  return transform.find((step) => 'translateY' in step)?.translateY ?? 0
}

function textOf(view) {
  return typeof view === 'string' ? view : (view.children ?? []).map(textOf).join('')
}

function measureText(text, fontSizePt, availablePt) {
  const lengthPt = text.length * fontSizePt * LETTER_WIDTH
  const width = Math.min(lengthPt, availablePt || lengthPt)
  return { width, height: Math.ceil(lengthPt / width || 1) * fontSizePt * LINE_HEIGHT }
}

/**
 * Every view on a screen of this size, outermost first, as `{view, text, top, width, height}`.
 * With `isLikeBrowser`, Yoga drops the old behaviours that React Native keeps.
 */
export async function layOut({ width, height, textScale = 1, isLikeBrowser = false }) {
  const { Config, Node } = await yoga.loadYoga()
  const config = Config.create()
  config.setErrata(isLikeBrowser ? yoga.Errata.None : yoga.Errata.All)

  function build(view) {
    const node = Node.create(config)
    const style = StyleSheet.flatten(view.props.style) ?? {}
    const isScroller = view.type === 'RCTScrollView'
    const scrolling = isScroller && { overflow: 'scroll', flexGrow: 1, flexShrink: 1 }
    setStyle(node, { ...scrolling, ...style })
    if (view.type === 'Text') {
      const scale = Math.min(textScale, view.props.maxFontSizeMultiplier ?? 1)
      node.setMeasureFunc((widthPt) => measureText(textOf(view), style.fontSize * scale, widthPt))
      return { view, node, children: [] }
    }
    const children = (view.children ?? []).map(build)
    children.forEach((child, index) => node.insertChild(child.node, index))
    if (isScroller)
      setStyle(children[0].node, StyleSheet.flatten([view.props.contentContainerStyle]))
    return { view, node, children }
  }

  function boxesOf({ view, node, children }, parentTopPt) {
    const layout = node.getComputedLayout()
    const box = {
      ...layout,
      view,
      text: textOf(view),
      top: parentTopPt + layout.top + slideOf(view),
    }
    return [box, ...children.flatMap((child) => boxesOf(child, box.top))]
  }

  const root = build(screen.toJSON())
  root.node.calculateLayout(width, height)
  return boxesOf(root, 0)
}
