import { parseTemperature } from '../../src/domain/temperature';

describe('parseTemperature', () => {
  it.each([
    ['4', 4],
    ['3,5', 3.5],
    ['3.5', 3.5],
    ['3.', 3],
    ['-,5', -0.5],
    ['+4', 4],
    ['04', 4],
    ['-3', -3],
    ['−3', -3],
    ['–3', -3],
    ['- 3', -3],
    ['-0', 0],
    [' 4° ', 4],
    ['4º', 4],
    ['1⁰', 1],
    ['4\u00A0°C', 4],
    ['4℃', 4],
    ['4 degrees', 4],
    ['4 deg C', 4],
    ['－３', -3],
    ['\u200E-3°', -3],
    ['50°F', 10],
    ['-60', -60],
    ['60', 60],
  ])('reads %j as %d °C', (text, temperatureC) => {
    expect(parseTemperature(text, 'celsius')).toEqual({ temperatureC });
  });

  it.each([
    ['49', 9.44],
    ['50', 10],
    ['35,6', 2],
    ['89.6', 32],
    ['32', 0],
    ['140', 60],
    ['4c', 4],
  ])('reads %j in Fahrenheit units as %d °C', (text, temperatureC) => {
    expect(parseTemperature(text, 'fahrenheit')).toEqual({ temperatureC });
  });

  it.each([
    ['', 'empty'],
    ['  ', 'empty'],
    ['-', 'notANumber'],
    ['cold', 'notANumber'],
    ['3-5', 'notANumber'],
    ['1 2', 'notANumber'],
    ['3°5', 'notANumber'],
    ['12/4', 'notANumber'],
    ['1,2,3', 'notANumber'],
    ['--3', 'notANumber'],
    ['1e1', 'notANumber'],
    ['60.1', 'outOfRange'],
    ['-61', 'outOfRange'],
    ['141F', 'outOfRange'],
  ])('rejects %j as %s', (text, error) => {
    expect(parseTemperature(text, 'celsius')).toEqual({ error });
  });
});
