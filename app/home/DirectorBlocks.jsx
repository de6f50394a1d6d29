import Loaded from '@/components/Loaded';
import {useToday} from '@/stores/clock';
import {useHome} from '@/stores/home';
import Halves from './Halves';
import ProgressSection from './ProgressSection';
import ReviewSection from './ReviewSection';

const DirectorBlocks = () => {
    const today = useToday();
    return (
        <Loaded query={useHome()}>
            {({toReview, toReviewCount, progress, date, isClosed}) => (
                <Halves
                    first={<ReviewSection oldest={toReview} count={toReviewCount} />}
                    second={<ProgressSection progress={progress} isClosed={isClosed && date === today} />}
                />
            )}
        </Loaded>
    );
};

export default DirectorBlocks;
