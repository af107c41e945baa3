import {getPanelGroups} from './getPanelGroups';

const Control = ({label, onUse}) =>
  onUse.length === 1 ? (
    <label>
      <input type="checkbox" onChange={event => onUse(event.target.checked)} />
      {label}
    </label>
  ) : (
    <button onClick={() => onUse()}>{label}</button>
  );

/** Switches the fake servers and the phone's stand-ins, outside the app's own screens. */
const DevPanel = ({preview}) => (
  <details>
    <summary>Scenarios</summary>
    {Object.entries(getPanelGroups(preview)).map(([title, controls]) => (
      <fieldset key={title}>
        <legend>{title}</legend>
        {Object.entries(controls).map(([label, onUse]) => (
          <Control key={label} label={label} onUse={onUse} />
        ))}
      </fieldset>
    ))}
  </details>
);

export default DevPanel;
