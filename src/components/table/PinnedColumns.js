import { styled } from 'styled-components/native';
import { color, space } from '../../constants/theme';
import { ColumnNames } from './TableRow';

export const PINNED_HEIGHT = 26;

const Bar = styled.View`
    position: absolute;
    top: 0px;
    left: 0px;
    right: 0px;
    padding-horizontal: ${space.md}px;
    flex-direction: row;
    align-items: center;
    justify-content: flex-end;
    border-bottom-width: 1px;
    border-bottom-color: ${color.outline};
    background-color: ${color.raised};
`;

/** The columns' names, over a table whose own heading has scrolled away. Each row speaks its own. */
export const PinnedColumns = ({ columns, shape }) => (
    <Bar
        aria-hidden
        testID="pinned columns"
        style={{ height: PINNED_HEIGHT * shape.fontScale, pointerEvents: 'none' }}
    >
        <ColumnNames columns={columns} shape={shape} />
    </Bar>
);
