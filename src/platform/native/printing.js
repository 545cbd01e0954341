import TcpSocket from 'react-native-tcp-socket';

export default {printing: {createSocket: TcpSocket.createConnection}};
