import { styled } from 'styled-components/native';
import { color, font, radius, space } from '../../constants/theme';
import { Icon } from '../display/Icon';
import { Caption } from '../display/text';
import { Row } from '../frame/layout';

// The parts of results that stand side by side.

export const Columns = styled.View`
    overflow: hidden;
    border: 1px solid ${color.outline};
    border-radius: ${radius.card}px;
    background-color: ${color.surface};
`;

export const COLUMN_HEAD = {
    alignItems: 'center',
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderBottomColor: color.outline,
};

export const ColumnName = styled.Text`
    font-family: ${font.medium};
    font-size: 13px;
    line-height: 18px;
    color: ${({ $tone = 'text' }) => color[$tone]};
`;

export const ColumnHint = styled.Text`
    font-family: ${font.regular};
    font-size: 11px;
    line-height: 14px;
    text-align: center;
    color: ${({ $tone = 'muted' }) => color[$tone]};
`;

const Results = styled.View`
    flex-grow: 1;
    align-items: center;
    padding-vertical: 10px;
`;

/** A column's figures, read out as one. The `cheapest` is raised, and says so. */
export const ColumnResults = ({ cheapest, children, ...rest }) => (
    <Results accessible style={cheapest && { backgroundColor: color.raised }} {...rest}>
        {children}
        {cheapest && (
            <Row style={{ gap: space.xs, marginTop: space.xs }}>
                <Icon name="checkmark-circle" size={14} tone="gain" />
                <Caption $tone="gain">Cheapest</Caption>
            </Row>
        )}
    </Results>
);
