import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { Chips } from '../../components/controls/Chips';
import { Card } from '../../components/frame/layout';
import { LinkRow } from '../../components/controls/LinkRow';
import { MessageCard } from '../../components/messages/MessageCard';
import { Page, Screen } from '../../components/frame/Screen';
import { TextField } from '../../forms/fields/TextField';
import { findTips, TOPICS } from './findTips';

const TOPIC_CHIPS = [
    { value: null, label: 'All' },
    ...TOPICS.map((topic) => ({ value: topic, label: topic })),
];

const TipLink = memo(function TipLink({ tip }) {
    const navigation = useNavigation();
    return (
        <LinkRow
            testID="tip"
            label={tip.title}
            hint={tip.topic}
            onPress={() => navigation.navigate('TipDetail', { tipId: tip.id })}
        />
    );
});

const TipsScreen = () => {
    const [topic, setTopic] = useState(null);
    const [query, setQuery] = useState('');
    const found = findTips(topic, query);
    return (
        <Screen title="Tips">
            <Page overTabs>
                <TextField
                    label="Search tips"
                    value={query}
                    onChange={(text) => setQuery(text)}
                    autoCapitalize="none"
                    autoCorrect={false}
                    maxLength={60}
                />
                <Chips label="Topic" options={TOPIC_CHIPS} value={topic} onChange={setTopic} />
                {found.length === 0 ? (
                    <MessageCard
                        icon="search-outline"
                        title="No tips match"
                        message="Try fewer words, or another topic."
                    />
                ) : (
                    <Card>
                        {found.map((tip) => (
                            <TipLink key={tip.id} tip={tip} />
                        ))}
                    </Card>
                )}
            </Page>
        </Screen>
    );
};

export default TipsScreen;
