// The native picker draws nothing in a browser, which has its own.
export const DateInput = ({ label, value, earliest, latest, look, onChange, onDone }) => (
    <input
        type="date"
        aria-label={label}
        value={value}
        min={earliest}
        max={latest}
        onChange={(event) => onChange(event.target.value)}
        onBlur={onDone}
        style={{ ...look, boxSizing: 'border-box', width: '100%', colorScheme: 'dark' }}
    />
);
