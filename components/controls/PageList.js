import { FlashList } from '@shopify/flash-list'

// Lets the last item scroll clear of the undo notice.
const CONTENT_STYLE = { paddingBottom: 80 }

/** The body of a Page that lists things which can be deleted and put back. */
export default function PageList(listProps) {
  return (
    <FlashList
      contentContainerStyle={CONTENT_STYLE}
      // Otherwise undoing the first item's deletion would put it back above the visible part.
      maintainVisibleContentPosition={{ disabled: true }}
      {...listProps}
    />
  )
}
