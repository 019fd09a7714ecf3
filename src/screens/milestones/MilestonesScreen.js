import { useSelector } from 'react-redux';
import { styled } from 'styled-components/native';
import { BadgeMedal } from '../../components/display/BadgeMedal';
import { Card, Wrap } from '../../components/frame/layout';
import { Page, Screen } from '../../components/frame/Screen';
import { Caption, Strong } from '../../components/display/text';
import { BADGES } from '../../constants/catalog';
import { space } from '../../constants/theme';
import { useTextRoom } from '../../hooks/useTextRoom';
import { selectUnlocks } from '../../store/selectors';
import { formatDay, localDay } from '../../utils/dates';

const Tile = styled(Card)`
    flex-grow: 1;
    align-self: stretch;
    align-items: center;
    gap: ${space.xs}px;
`;

const MilestonesScreen = () => {
    const unlocks = useSelector(selectUnlocks);
    const { cramped } = useTextRoom();
    return (
        <Screen title="Milestones" back>
            <Page>
                <Caption>{`${unlocks.length} of ${BADGES.size} unlocked`}</Caption>
                <Wrap>
                    {[...BADGES.values()].map(({ id, title, hint, icon }) => {
                        const unlock = unlocks.find(({ badgeId }) => badgeId === id);
                        return (
                            <Tile
                                key={id}
                                accessible
                                testID={title}
                                style={{ flexBasis: cramped ? '100%' : '40%' }}
                            >
                                <BadgeMedal icon={icon} locked={!unlock} />
                                <Strong $centred>{title}</Strong>
                                <Caption $centred $tone={unlock ? 'gain' : 'muted'}>
                                    {unlock
                                        ? `Unlocked ${formatDay(localDay(new Date(unlock.unlockedAt)))}`
                                        : `Locked. ${hint}.`}
                                </Caption>
                            </Tile>
                        );
                    })}
                </Wrap>
            </Page>
        </Screen>
    );
};

export default MilestonesScreen;
