import { Image } from 'react-native';
import { styled } from 'styled-components/native';

const Centre = styled.View`
    flex: 1;
    align-items: center;
    justify-content: center;
`;

/** Carries on from the phones' splash screen and public/index.html, which show the same mark. */
export const Launching = () => (
    <Centre accessible role="progressbar" aria-label="Opening Debt Ladder">
        <Image source={require('../../../assets/mark.png')} style={{ width: 200, height: 200 }} />
    </Centre>
);
