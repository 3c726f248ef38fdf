import type { ToggleProps } from "./Toggle";

/** The web switch of `@expo/ui` takes no colours, and is too small for a thumb. */
export default function Toggle({ value, onChange, label, colors }: ToggleProps) {
  return (
    <button
      type="button"
      role="switch"
      aria-label={label}
      aria-checked={value}
      onClick={(event) => {
        // As on a phone, a pressable row around the switch does not hear the tap too.
        event.stopPropagation();
        onChange(!value);
      }}
      style={{
        display: "flex",
        padding: "11px 4px",
        border: 0,
        background: "none",
        cursor: "pointer",
      }}
    >
      <svg width={56} height={34} aria-hidden>
        <rect width={56} height={34} rx={17} fill={value ? colors.on : colors.off} />
        <circle
          cx={17}
          cy={17}
          r={13}
          fill={colors.thumb}
          style={{ transform: `translateX(${value ? 22 : 0}px)`, transition: "transform 120ms" }}
        />
      </svg>
    </button>
  );
}
