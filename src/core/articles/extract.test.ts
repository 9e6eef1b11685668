import { testFaithfulCopies } from './testing/faithfulCopies';
import { shelf } from './testing/shelf';

testFaithfulCopies(shelf);
