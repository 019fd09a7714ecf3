import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { Chips } from '../../components/Chips';
import { Card } from '../../components/layout';
import { LinkRow } from '../../components/LinkRow';
import { Notice } from '../../components/Notice';
import { Page, Screen } from '../../components/Screen';
import { TextField } from '../../forms/TextField';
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
                    <Notice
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
