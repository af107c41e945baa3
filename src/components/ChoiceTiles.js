import Tile from './Tile';
import TileRow from './TileRow';

/** One choice among `options`, each `{value, label, icon}`. */
const ChoiceTiles = ({label, options, value, onChange, maxScale, style}) => (
  <TileRow role="radiogroup" aria-label={label} style={style}>
    {options.map(option => (
      <Tile
        key={option.value}
        role="radio"
        aria-checked={option.value === value}
        icon={option.icon}
        label={option.label}
        maxScale={maxScale}
        isSelected={option.value === value}
        onPress={() => onChange(option.value)}
      />
    ))}
  </TileRow>
);

export default ChoiceTiles;
