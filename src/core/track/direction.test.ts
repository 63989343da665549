import { courseOf, lineOf, SHAPES } from '../../../testing/courses';
import { reverseCourse } from '../route/reverse';
import { directionText } from './direction';

const loop = courseOf(SHAPES['a loop'](300));

it.each([
  [loop, 'Sets off east and runs counterclockwise.'],
  [reverseCourse(loop), 'Sets off north and runs clockwise.'],
  [courseOf(SHAPES['an out-and-back'](300)), 'Sets off east and comes back to the start.'],
  [courseOf(lineOf(0, 0, -300, -300)), 'Sets off southwest and ends somewhere else.'],
  [courseOf(lineOf(0, 0, 0, 30)), 'Sets off north and ends somewhere else.'],
])('says which way a course runs (%#)', (course, text) => {
  expect(directionText(course)).toBe(text);
});
