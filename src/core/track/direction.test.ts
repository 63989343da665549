import { courseOf, lineOf, SHAPES } from '../../../testing/courses';
import { reverseCourse } from '../route/reverse';
import { directionText, startText } from './direction';

const loop = courseOf(SHAPES['a loop'](300));

it.each([
  [loop, 'A counterclockwise loop that sets off east.'],
  [reverseCourse(loop), 'A clockwise loop that sets off north.'],
  [courseOf(SHAPES['an out-and-back'](300)), 'A round trip that sets off east.'],
  [courseOf(lineOf(0, 0, -300, -300)), 'A one-way walk that sets off southwest.'],
  [courseOf(lineOf(0, 0, 0, 30)), 'A one-way walk that sets off north.'],
])('says which way a course runs (%#)', (course, text) => {
  expect(directionText(course)).toBe(text);
});

it('says where the start is from here', () => {
  const [near, far] = lineOf(20, 0, 0, -1200);
  expect(startText(loop, near!, 'km')).toBe('You are at the start.');
  expect(startText(loop, far!, 'km')).toBe('The start is 1.2 km north of you.');
  expect(startText(loop, far!, 'mi')).toBe('The start is 0.7 mi north of you.');
});
