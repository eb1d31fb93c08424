// Wheel input from a DOM element, for the PDF view and the desktop window.

/** @type {import('../src/platform-interfaces.js').AddWheelListener} */
export function addWheelListener(element, listener) {
  const handleWheel = (event) => {
    // Otherwise Ctrl+wheel zooms the whole window, and a horizontal scroll navigates back.
    event.preventDefault()
    const bounds = element.getBoundingClientRect()
    listener({
      x: event.clientX - bounds.left,
      y: event.clientY - bounds.top,
      deltaX: event.deltaX,
      deltaY: event.deltaY,
      isPinch: event.ctrlKey || event.metaKey,
      timeMs: event.timeStamp,
    })
  }
  element.addEventListener('wheel', handleWheel, { passive: false })
  return () => element.removeEventListener('wheel', handleWheel)
}
