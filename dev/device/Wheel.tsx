import { useRef, type ReactElement, type WheelEvent } from 'react';

const ROW_OFFSETS = [-3, -2, -1, 0, 1, 2, 3];
const SCROLL_STEP_PX = 60;

interface WheelProps {
  name: string;
  labels: string[];
  selectedIndex: number;
  onSelect(index: number): void;
}

/** Turns with the mouse wheel or a click on a row. The `<select>` serves the keyboard and tests. */
export function Wheel({
  name,
  labels,
  selectedIndex,
  onSelect,
}: WheelProps): ReactElement {
  const scrollDistancePx = useRef(0);

  function moveSelection(offset: number): void {
    if (labels[selectedIndex + offset] !== undefined) {
      onSelect(selectedIndex + offset);
    }
  }

  function handleWheel(event: WheelEvent): void {
    scrollDistancePx.current += event.deltaY;
    if (Math.abs(scrollDistancePx.current) >= SCROLL_STEP_PX) {
      moveSelection(Math.sign(scrollDistancePx.current));
      scrollDistancePx.current = 0;
    }
  }

  return (
    <div className="wheel" onWheel={handleWheel}>
      {ROW_OFFSETS.map(offset => (
        <div
          key={offset}
          data-distance={Math.abs(offset)}
          data-label={labels[selectedIndex + offset]}
          onClick={() => moveSelection(offset)}
        />
      ))}
      <select
        aria-label={name}
        value={selectedIndex}
        onChange={event => onSelect(Number(event.target.value))}
      >
        {labels.map((label, index) => (
          <option key={label} value={index}>
            {label}
          </option>
        ))}
      </select>
    </div>
  );
}
