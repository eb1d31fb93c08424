// The previous and next buttons at the sides of a pager.
import { IconButton } from '../components/IconButton.jsx'

/** `subject` completes the accessible names, as in "Next page". */
export function PagerArrows({ subject, index, count, isReversed = false, onIndexChange }) {
  const renderArrow = (icon, positionClass, step) => {
    const targetIndex = index + step
    return (
      <IconButton
        icon={icon}
        label={`${step > 0 ? 'Next' : 'Previous'} ${subject}`}
        isDisabled={targetIndex < 0 || targetIndex >= count}
        className={`absolute top-1/2 -mt-[22px] bg-input web:hover:!bg-track ${positionClass}`}
        onPress={() => onIndexChange(targetIndex)}
      />
    )
  }

  return (
    <>
      {renderArrow('chevron-left', 'left-6', isReversed ? 1 : -1)}
      {renderArrow('chevron-right', 'right-6', isReversed ? -1 : 1)}
    </>
  )
}
