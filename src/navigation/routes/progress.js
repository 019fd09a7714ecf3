import ProgressScreen from '../../screens/progress/ProgressScreen';

export const PROGRESS_ROUTES = [{ name: 'Progress', component: ProgressScreen }];
