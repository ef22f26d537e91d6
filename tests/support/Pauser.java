import com.sun.jdi.Bootstrap;
import com.sun.jdi.Method;
import com.sun.jdi.ReferenceType;
import com.sun.jdi.VMDisconnectedException;
import com.sun.jdi.VirtualMachine;
import com.sun.jdi.event.BreakpointEvent;
import com.sun.jdi.event.ClassPrepareEvent;
import com.sun.jdi.event.Event;
import com.sun.jdi.event.EventSet;

/**
 * A debugger that holds the engine up before each call of one method. Its arguments are the class and the method.
 *
 * <p>It prints the address at which it waits for the engine, and then a line for each pause. A byte of input ends a pause.
 */
class Pauser {
  public static void main(String[] args) throws Exception {
    VirtualMachine engine = awaitEngine();
    var request = engine.eventRequestManager().createClassPrepareRequest();
    request.addClassFilter(args[0]);
    request.enable();
    for (ReferenceType type : engine.classesByName(args[0])) pauseAt(type, args[1]);
    try {
      while (true) {
        EventSet events = engine.eventQueue().remove();
        for (Event event : events) {
          if (event instanceof ClassPrepareEvent loaded) pauseAt(loaded.referenceType(), args[1]);
          if (event instanceof BreakpointEvent) {
            System.out.println("paused");
            if (System.in.read() < 0) return;
          }
        }
        events.resume();
      }
    } catch (VMDisconnectedException ended) {
      // The test has ended the engine.
    }
  }

  private static VirtualMachine awaitEngine() throws Exception {
    var connector =
        Bootstrap.virtualMachineManager().listeningConnectors().stream()
            .filter(each -> each.name().equals("com.sun.jdi.SocketListen"))
            .findFirst()
            .orElseThrow();
    var terms = connector.defaultArguments();
    terms.get("localAddress").setValue("127.0.0.1");
    System.out.println(connector.startListening(terms).replaceFirst(".*:", "127.0.0.1:"));
    return connector.accept(terms);
  }

  private static void pauseAt(ReferenceType type, String name) {
    for (Method method : type.methodsByName(name)) {
      if (method.isAbstract()) continue;
      type.virtualMachine().eventRequestManager().createBreakpointRequest(method.location()).enable();
    }
  }
}
