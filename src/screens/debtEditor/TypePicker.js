import { styled } from 'styled-components/native';
import { Icon } from '../../components/display/Icon';
import { Touchable } from '../../components/controls/Touchable';
import { DEBT_TYPES } from '../../constants/catalog';
import { color, font, radius, space } from '../../constants/theme';
import { FieldFrame } from '../../forms/fields/FieldFrame';
import { useTextRoom } from '../../hooks/useTextRoom';

const Grid = styled.View`
    flex-direction: row;
    flex-wrap: wrap;
    gap: ${space.xs}px;
`;

const Tile = styled(Touchable)`
    flex-grow: 1;
    align-items: center;
    padding-vertical: ${space.xs}px;
    border: 1px solid ${color.hairline};
    border-radius: ${radius.control}px;
`;

const Name = styled.Text`
    font-family: ${font.medium};
    font-size: 11px;
`;

/** All ten types in two short rows, so that any of them is one tap. */
export const TypePicker = ({ value, onChange }) => {
    const { cramped } = useTextRoom();
    return (
        <FieldFrame label={`Type: ${DEBT_TYPES.get(value).label}`}>
            <Grid role="radiogroup" aria-label="Type">
                {[...DEBT_TYPES.values()].map(({ type, label, shortLabel, icon }) => {
                    const chosen = type === value;
                    return (
                        <Tile
                            key={type}
                            role="radio"
                            aria-label={label}
                            aria-checked={chosen}
                            style={{
                                flexBasis: cramped ? '40%' : '17%',
                                backgroundColor: chosen ? color.accent : color.surface,
                            }}
                            onPress={() => onChange(type, 'type')}
                        >
                            <Icon name={icon} size={18} tone={chosen ? 'ground' : 'accent'} />
                            <Name style={{ color: chosen ? color.ground : color.text }}>
                                {shortLabel}
                            </Name>
                        </Tile>
                    );
                })}
            </Grid>
        </FieldFrame>
    );
};
