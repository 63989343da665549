// The system can start the app with no screen, to deliver a fix or a tap on a reminder. Routes load
// only on render, so these handlers must be defined before the router.
import '@state/crashReporting';
import '@state/locationTask';
import '@state/reminderEvents';
import 'expo-router/entry';
